import { useEffect } from 'react';
import { showToast } from '../../components/overlays/toast';
import { useLocale } from '../../locales/LocaleProvider';
import { openTab } from '../../navigation/actions';
import { selectIsOnline } from '../../store/connectivity';
import { selectReadyDraftCount } from '../../store/drafts/selectors';
import { useAppStore } from '../../store/hooks';
import { observeState } from '../../store/observeState';

/** No draft is sent by itself, so the ones that are ready are pointed out when the connection returns. */
export function useReadyDraftsToast(): void {
  const store = useAppStore();
  const { getText } = useLocale();

  useEffect(
    () =>
      observeState(store, selectIsOnline, (isOnline) => {
        const count = isOnline ? selectReadyDraftCount(store.getState()) : 0;
        if (count === 0) return;
        showToast({
          title: getText('drafts.backOnline'),
          message: getText('drafts.readyCount', { count }),
          icon: 'wifi',
          action: {
            label: getText('common.view'),
            onPress: () => openTab({ screen: 'Orders', params: { segment: 'drafts' } }),
          },
        });
      }),
    [getText, store],
  );
}
