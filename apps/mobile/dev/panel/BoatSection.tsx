import { computeDistanceM, projectToLocalPlane, unprojectFromLocalPlane, type Position } from '@skipper/geo';
import { useState, type PointerEvent, type ReactNode } from 'react';
import { PanelSection, Slider, type PanelProps } from './controls';

const ASPECT_RATIO = 1.7;
const DEFAULT_RANGE_M = 75;

export function BoatSection({ phone, simulator }: PanelProps): ReactNode {
  const { boat } = phone.state.getState();
  const watch = phone.getServices()?.anchor.store.getState().watch;
  const [viewCenter, setViewCenter] = useState<Position>(boat);
  const [logError, setLogError] = useState('');
  const center = watch ?? viewCenter;
  const rangeM = watch ? 1.5 * watch.radiusM : DEFAULT_RANGE_M;
  const { eastM, northM } = projectToLocalPlane(center, boat);
  if (computeDistanceM(viewCenter, boat) > DEFAULT_RANGE_M * ASPECT_RATIO) setViewCenter(boat);

  function moveBoat({ buttons, clientX, clientY, currentTarget }: PointerEvent<SVGSVGElement>): void {
    if (buttons === 0) return;
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(currentTarget.getScreenCTM()?.inverse());
    phone.hardware.gps.reportFix({ ...boat, ...unprojectFromLocalPlane(center, { eastM: x, northM: -y }) });
    void simulator.runScenario('swing-at-anchor');
  }

  function playLog(file: File | undefined): void {
    setLogError('');
    file
      ?.text()
      .then(simulator.playLog)
      .catch((error: Error) => setLogError(error.message));
  }

  return (
    <PanelSection title="Boat position" note="Click or drag to move the boat">
      <svg
        viewBox={[-ASPECT_RATIO, -1, 2 * ASPECT_RATIO, 2].map((share) => share * rangeM).join(' ')}
        onPointerDown={moveBoat}
        onPointerMove={moveBoat}
      >
        {watch && <circle r={watch.radiusM} fill="#62d6f018" stroke="#62d6f0" strokeWidth={rangeM / 80} />}
        {watch && <circle r={rangeM / 50} fill="#62d6f0" />}
        <circle cx={eastM} cy={-northM} r={boat.accuracyM} fill="#e8eef330" />
        <circle cx={eastM} cy={-northM} r={rangeM / 30} fill="#e8eef3" />
      </svg>
      <Slider
        label="Fix accuracy"
        range={[1, 100, 1]}
        value={boat.accuracyM}
        valueText={`±${boat.accuracyM} m`}
        onChange={(accuracyM) => phone.state.setState({ boat: { ...boat, accuracyM } })}
      />
      <label className="row">
        Recorded log (CSV)
        <input type="file" onChange={({ target }) => playLog(target.files?.[0])} />
      </label>
      {logError && <p className="alarm">{logError}</p>}
    </PanelSection>
  );
}
