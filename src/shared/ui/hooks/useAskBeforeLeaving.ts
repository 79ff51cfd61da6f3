import { usePreventRemove } from '@react-navigation/native';
import { askFirst } from '../kit/notices';
import { useRoutes } from '../routes';

/** While a screen holds typing that is not saved, every way back from it asks first. */
export function useAskBeforeLeaving(
  isUnsaved: boolean,
  words: { title: string; message: string },
): void {
  const routes = useRoutes();
  usePreventRemove(isUnsaved, async ({ data }) => {
    if (await askFirst({ ...words, action: 'Discard', danger: true })) {
      routes.dispatch(data.action);
    }
  });
}
