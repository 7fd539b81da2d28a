import { useLocale } from '../locales/LocaleProvider';
import { useDashboardQuery } from '../queries/dashboard';

const COUNT_NAMES: Partial<Record<string, 'pendingCustomers' | 'openTickets'>> = {
  Customers: 'pendingCustomers',
  Tickets: 'openTickets',
  More: 'openTickets',
};

interface DestinationBadge {
  count: number;
  /** Says what is counted, for screen readers. */
  hint?: string;
}

/** Returns a function that counts the records which wait for staff at a destination. */
export function useDestinationBadge(): (destinationName: string) => DestinationBadge {
  const { getText } = useLocale();
  const { data: dashboard } = useDashboardQuery();

  return (destinationName) => {
    const countName = COUNT_NAMES[destinationName];
    const count = countName && dashboard?.[countName];
    return countName && count ? { count, hint: `${getText(`home.${countName}`)}: ${count}` } : { count: 0 };
  };
}
