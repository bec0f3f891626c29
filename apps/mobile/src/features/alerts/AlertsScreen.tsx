import { alertNews } from '@bookstore/domain/alert-news';
import { type Alert, listAlerts, markAlertsRead } from '@bookstore/domain/api/alerts';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { api } from '@/api/client';
import { invalidate, useApiPages } from '@/api/queries';
import { BookRowsSkeleton } from '@/features/book/BookRow';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { space } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { EmptyState } from '@/ui/EmptyState';
import { EndlessList } from '@/ui/EndlessList';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { AlertPicture } from './AlertPicture';
import { subjectOf } from './open-subject';

const keyOf = (alert: Alert): string => alert.id;

function AlertRow({ alert, isNew }: { alert: Alert; isNew: boolean }): ReactNode {
  const { t, locale, money, dateTime } = useI18n();
  const { title, body, data } = alertNews(alert, locale);
  const { book, priceCents } = alert;
  const hasMovedOn = book && priceCents !== null && book.priceCents !== priceCents;

  return (
    <Link to={subjectOf(data)} style={styles.row}>
      <AlertPicture alert={alert} width={44} />
      <Column gap="xxs" grow>
        <Text preset="label">{title}</Text>
        <Text preset="bookTitle">{body}</Text>
        <Row gap="sm" wrap>
          <Text preset="caption" color="muted">
            {dateTime(alert.createdAt)}
            {hasMovedOn && ` · ${t('alerts.priceNow', { price: money(book.priceCents) })}`}
          </Text>
          {isNew && <Badge tone="warning" label={t('alerts.new')} />}
        </Row>
      </Column>
    </Link>
  );
}

/** Marks what is on screen as read, and remembers it, so that it keeps its badge during this visit. */
function useReading(alerts: Alert[] | undefined): Set<string> {
  const [wasUnread] = useState(() => new Set<string>());
  const isFocused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: (upToId: string) => api(markAlertsRead, { body: { upToId } }),
    onSuccess: () => invalidate(listAlerts),
  });

  useEffect(() => {
    const unread = alerts?.filter((alert) => !alert.isRead) ?? [];
    unread.forEach(({ id }) => wasUnread.add(id));
    if (isFocused && unread[0]) mutate(unread[0].id);
  }, [alerts, isFocused, mutate, wasUnread]);
  return wasUnread;
}

export function AlertsScreen(): ReactNode {
  const { t } = useI18n();
  const query = useApiPages(listAlerts, { query: {} }, { persist: true, staleTime: 0 });
  const wasUnread = useReading(query.data?.pages[0]?.items);
  const findBooks = { label: t('common.findBook'), onPress: () => open('Discover') };

  return (
    <Screen title={t('alerts.title')} scroll={false}>
      <EndlessList
        query={query}
        keyOf={keyOf}
        renderItem={(alert) => <AlertRow alert={alert} isNew={!alert.isRead || wasUnread.has(alert.id)} />}
        skeleton={<BookRowsSkeleton />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('alerts.empty')}
            message={t('alerts.emptyMessage')}
            action={findBooks}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg, paddingVertical: space.lg },
});
