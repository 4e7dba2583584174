import type { GribLayer } from '@skipper/grib';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { Choice } from '../../ui/controls/Choice';
import { SwitchRow } from '../../ui/controls/ListRow';
import { LAYER_STYLES } from './layer-styles';

interface LayerOptionsProps {
  readonly layers: readonly GribLayer[];
  readonly layer: GribLayer;
  readonly onLayerChange: (layer: GribLayer) => void;
}

export function LayerOptions({ layers, layer, onLayerChange }: LayerOptionsProps): ReactNode {
  const { display } = useServices().gribSettings;
  const options = useStore(display);
  return (
    <>
      <Choice
        label="Layer"
        isLabelHidden
        options={layers.map((value) => ({ value, label: LAYER_STYLES[value].title }))}
        value={layer}
        onChange={onLayerChange}
      />
      {layers.includes('pressure') && (
        <SwitchRow
          title="Isobars"
          isOn={options.showsIsobars}
          onChange={(showsIsobars) => display.setValue({ ...options, showsIsobars })}
        />
      )}
      {layers.includes('wind') && (
        <SwitchRow
          title="Wind barbs"
          isOn={options.showsBarbs}
          onChange={(showsBarbs) => display.setValue({ ...options, showsBarbs })}
        />
      )}
    </>
  );
}
