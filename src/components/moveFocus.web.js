export const moveFocus = element => element.focus();
