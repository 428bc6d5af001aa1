import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/state/hooks';
import { showNotice } from '@/state/notice';

/** Opens targets outside the app, and tells the user when that fails. */
export function useLinks() {
  const { links } = useServices();
  const dispatch = useAppDispatch();
  return {
    openUrl: (url: string) => {
      links
        .openUrl(url)
        .catch(() =>
          dispatch(showNotice(`Could not open ${url}. Check that a web browser is installed.`)),
        );
    },
    openSystemSettings: () => {
      links
        .openSystemSettings()
        .catch(() => dispatch(showNotice('Open your phone’s Settings app and choose Ovalis.')));
    },
  };
}
