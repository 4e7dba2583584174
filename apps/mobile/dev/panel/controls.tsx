import type { ReactNode } from 'react';
import type { BrowserPhone } from '../browser/browser-phone';
import type { Simulator } from '../fakes/simulator';

export interface PanelProps {
  readonly phone: BrowserPhone;
  readonly simulator: Simulator;
}

export function PanelSection(props: {
  title: string;
  note?: string;
  isWide?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <section className={props.isWide ? 'wide' : undefined}>
      <div className="row">
        <h2>{props.title}</h2>
        <small>{props.note}</small>
      </div>
      {props.children}
    </section>
  );
}

export function ButtonRow<Value>(props: {
  valuesByLabel: Record<string, Value>;
  selectedValue?: Value;
  onSelect: (value: Value) => unknown;
}): ReactNode {
  return (
    <div className="row">
      {Object.entries(props.valuesByLabel).map(([label, value]) => (
        <button key={label} aria-pressed={value === props.selectedValue} onClick={() => props.onSelect(value)}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function Checkbox(props: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}): ReactNode {
  return (
    <label className="row">
      {props.label}
      <input type="checkbox" checked={props.isChecked} onChange={({ target }) => props.onChange(target.checked)} />
    </label>
  );
}

export function Slider(props: {
  label: string;
  range: readonly [minimum: number, maximum: number, step: number];
  value: number;
  valueText: string;
  onChange: (value: number) => unknown;
}): ReactNode {
  const [min, max, step] = props.range;
  return (
    <label className="slider">
      <span>{props.label}</span>
      <input
        type="range"
        {...{ min, max, step }}
        value={props.value}
        onChange={({ target }) => props.onChange(target.valueAsNumber)}
      />
      <span>{props.valueText}</span>
    </label>
  );
}
