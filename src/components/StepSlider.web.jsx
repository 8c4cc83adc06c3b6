export const StepSlider = ({ name, text, onChange, ...range }) => (
  <input
    type="range"
    aria-label={name}
    aria-valuetext={text}
    onChange={({ target }) => onChange(target.valueAsNumber)}
    className="h-11 w-full accent-accent"
    {...range}
  />
);
