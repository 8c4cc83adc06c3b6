import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { CHOICES } from './previewControls';

const SWITCHES = {
  wifi: 'Wi-Fi',
  notifications: 'Notifications allowed',
  exactAlarms: 'Exact alarms allowed',
  localNetwork: 'Local network allowed',
  subscribed: 'Account has Plus',
  restorable: 'A plan is restorable',
};
const LISTS = { speaker: 'Speakers', store: 'Store' };

const CARD = 'rounded-2xl bg-card px-4 py-2';

const Setting = ({ label, children }) => (
  <label className="flex min-h-9 items-center justify-between gap-3">
    {label}
    {children}
  </label>
);

export const Panel = ({ world, preview }) => {
  const state = useStore(
    world,
    useShallow(({ pendingReminders, ...rest }) => ({
      ...rest,
      hasPending: pendingReminders.length > 0,
    })),
  );
  const set = (key, value) => preview.set({ [key]: value });

  return (
    <div className="flex flex-col gap-3 font-regular text-small">
      <h2 className="font-bold text-header">Browser preview</h2>
      <p className="text-soft">
        The phone app&apos;s own screens and rules. Its speakers, notifications
        and store are simulated.
      </p>
      <button
        className="min-h-11 rounded-full bg-accent px-4 font-bold text-onAccent disabled:bg-divider disabled:text-soft"
        disabled={!state.hasPending}
        onClick={preview.jump}
      >
        Jump to the next reminder
      </button>
      {state.clockOffsetMs > 0 && (
        <button
          className="min-h-11 rounded-full bg-card px-4 font-bold"
          onClick={preview.resetClock}
        >
          Return to the present
        </button>
      )}
      <div className={CARD}>
        {Object.entries(SWITCHES).map(([key, label]) => (
          <Setting key={key} label={label}>
            <input
              type="checkbox"
              className="h-5 w-5 accent-accent"
              checked={state[key]}
              onChange={({ target }) => set(key, target.checked)}
            />
          </Setting>
        ))}
        {Object.entries(LISTS).map(([key, label]) => (
          <Setting key={key} label={label}>
            <select
              className="rounded-lg bg-inset p-1"
              value={state[key]}
              onChange={({ target }) => set(key, target.value)}
            >
              {CHOICES[key].map(choice => (
                <option key={choice}>{choice}</option>
              ))}
            </select>
          </Setting>
        ))}
        <Setting label={`Text size ${Math.round(state.textScale * 100)}%`}>
          <input
            type="range"
            className="w-24 accent-accent"
            min={1}
            max={2}
            step={0.25}
            value={state.textScale}
            onChange={({ target }) => set('textScale', target.valueAsNumber)}
          />
        </Setting>
      </div>
      <div className={CARD}>
        <h3 className="py-1 font-bold">What the speakers said</h3>
        {state.heard.length === 0 && (
          <p className="pb-1 text-soft">Nothing yet.</p>
        )}
        {state.heard.slice(-4).map(({ speaker, text }, index) => (
          <p key={index} className="break-words pb-1 text-soft">
            {speaker}: “{text}”
          </p>
        ))}
      </div>
      {state.sharedText && (
        <pre className={`${CARD} shrink-0 whitespace-pre-wrap`}>
          {state.sharedText}
        </pre>
      )}
    </div>
  );
};
