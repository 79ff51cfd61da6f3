import { usePreference } from '../../../shared/ui/hooks/usePreference';

function useSwitch(key: string): [isOn: boolean, flip: () => void] {
  const [value, remember] = usePreference(key, ['on', 'off'], 'on');
  return [value === 'on', () => remember(value === 'on' ? 'off' : 'on')];
}

export const useSnapSwitch = () => useSwitch('snap');

export const useLabelSwitch = () => useSwitch('quantityLabels');
