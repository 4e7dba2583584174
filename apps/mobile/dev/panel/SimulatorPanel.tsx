import { formatClockTimeWithSeconds, formatDateWithYear, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { useEffect, useReducer, type ReactNode } from 'react';
import type { ScenarioName } from '../fakes/phone-state';
import { BoatSection } from './BoatSection';
import { ButtonRow, PanelSection, type PanelProps } from './controls';
import { PermissionSection, PhoneSection } from './PhoneSections';

const REFRESH_INTERVAL_MS = 250;
const TRAY_LENGTH = 4;
/** In a smaller window the app fills the page, which also serves to try tablet and landscape layouts. */
const PANEL_MEDIA_QUERY = matchMedia('(min-width: 1200px) and (min-height: 500px)');
const SCENARIOS: Record<string, ScenarioName> = {
  'Swing at anchor': 'swing-at-anchor',
  'Drag anchor': 'drag-anchor',
  'Sail passage': 'sail-passage',
  'No fix': 'no-fix',
};
const TIME_RATES = { Pause: 0, '1×': 1, '10×': 10, '60×': 60, '600×': 600 };
const TIME_STEPS_MS = { '+1 min': MINUTE_MS, '+15 min': 15 * MINUTE_MS, '+1 h': HOUR_MS, '+6 h': 6 * HOUR_MS };

function TraySection({ phone }: PanelProps): ReactNode {
  const { deliveredNotifications, sharedTexts, timeZone } = phone.state.getState();
  return (
    <PanelSection title="Notification tray" note={deliveredNotifications.length === 0 ? 'Empty' : undefined}>
      {deliveredNotifications
        .slice(-TRAY_LENGTH)
        .reverse()
        .map(({ title, body, deliveredAtMs }, index) => (
          <div key={index} className="notification">
            <p>{`${formatClockTimeWithSeconds(deliveredAtMs, timeZone)} ${title}`}</p>
            <small>{body}</small>
          </div>
        ))}
      {sharedTexts.length > 0 && <small className="notification">Last shared: {sharedTexts.at(-1)}</small>}
    </PanelSection>
  );
}

/** Polls the phone, so that its cost does not grow with the time rate. */
export function SimulatorPanel(props: PanelProps): ReactNode {
  const { phone, simulator } = props;
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    PANEL_MEDIA_QUERY.onchange = refreshPanel;
    const timer = setInterval(() => PANEL_MEDIA_QUERY.matches && refreshPanel(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  if (!PANEL_MEDIA_QUERY.matches) return null;

  const { scenario, timeZone } = phone.state.getState();
  const timeMs = phone.time.getTimeMs();
  const { isPlaying } = simulator.getAlarmOutput();
  return (
    <>
      <div className="row wide">
        <div style={{ flex: 1 }}>
          <h1>Simulator</h1>
          <small>Boat Skipper Toolbox · device “{phone.deviceName}”</small>
        </div>
        <output className={isPlaying ? 'alarm' : undefined}>{isPlaying ? 'Sound playing' : 'No sound'}</output>
        <a href={`?device=${phone.deviceName === 'boat' ? 'shore' : 'boat'}`} target="_blank">
          Open second phone
        </a>
      </div>
      <PanelSection title="Scenario" isWide>
        <ButtonRow valuesByLabel={SCENARIOS} selectedValue={scenario?.name} onSelect={simulator.runScenario} />
      </PanelSection>
      <div className="column" onChange={refreshPanel}>
        <BoatSection {...props} />
        <PanelSection
          title="Time"
          note={`${formatDateWithYear(timeMs, timeZone)}, ${formatClockTimeWithSeconds(timeMs, timeZone)}`}
        >
          <ButtonRow
            valuesByLabel={TIME_RATES}
            selectedValue={phone.timeRate.getState()}
            onSelect={phone.timeRate.setState}
          />
          <ButtonRow valuesByLabel={TIME_STEPS_MS} onSelect={simulator.advanceTime} />
        </PanelSection>
        <TraySection {...props} />
      </div>
      <div className="column" onChange={refreshPanel}>
        <PhoneSection {...props} />
        <PermissionSection {...props} />
      </div>
    </>
  );
}
