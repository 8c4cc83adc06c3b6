const { DOMParser, onWarningStopParsing } = require('@xmldom/xmldom');
const { read } = require('../files');

/** Throws on a file that is not well formed. */
const parseXml = (root, file) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    read(root, file),
    'text/xml',
  );

module.exports = { parseXml };
