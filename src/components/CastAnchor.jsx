// Only Android needs a Cast button on screen to open the picker.
export const CastAnchor = () => null;
