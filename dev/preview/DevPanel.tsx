import type { CSSProperties, ReactElement } from 'react';
import { OPTION_NAMES, OPTION_VALUES, type OptionName, type PreviewOptions } from './options';

const PANEL_STYLE: CSSProperties = {
  display: 'grid',
  gap: 10,
  width: 280,
  font: '14px system-ui, sans-serif',
  color: '#f4f4f5',
  colorScheme: 'dark',
};
const CONTROL_STYLE: CSSProperties = {
  padding: '7px 10px',
  border: '1px solid #71717a',
  borderRadius: 8,
  background: '#27272a',
  color: 'inherit',
  font: 'inherit',
  cursor: 'pointer',
};

interface DevPanelProps {
  options: PreviewOptions;
  onOptionChange: (name: OptionName, value: string) => void;
  /** The buttons, by label. */
  actions: Record<string, () => void>;
  message: string;
}

export function DevPanel({
  options,
  onOptionChange,
  actions,
  message,
}: DevPanelProps): ReactElement {
  return (
    <aside style={PANEL_STYLE}>
      <strong style={{ fontSize: 16 }}>Preview, with a fake phone</strong>
      {OPTION_NAMES.map((name) => (
        <label
          key={name}
          style={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between' }}
        >
          {name}
          <select
            aria-label={`${name} option`}
            value={options[name]}
            onChange={(event) => onOptionChange(name, event.currentTarget.value)}
            style={{ ...CONTROL_STYLE, width: 170 }}
          >
            {OPTION_VALUES[name].map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      {Object.entries(actions).map(([label, onClick]) => (
        <button key={label} type="button" onClick={onClick} style={CONTROL_STYLE}>
          {label}
        </button>
      ))}
      <span role="status">{message || 'Escape is Android’s back button.'}</span>
    </aside>
  );
}
