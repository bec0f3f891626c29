import { combinedNews, type News } from '@bookstore/domain/alert-news';
import { type Alert, listAlerts } from '@bookstore/domain/api/alerts';
import { getBook } from '@bookstore/domain/api/catalogue';
import { getHome } from '@bookstore/domain/api/home';
import { getOrder, listOrders } from '@bookstore/domain/api/orders';
import { searchBooks } from '@bookstore/domain/api/search';
import { getWishlist, listPurchases } from '@bookstore/domain/api/wishlist';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { invalidate } from '@/api/queries';
import { currentLocale } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { makeStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Text } from '@/ui/Text';

import { AlertPicture } from './AlertPicture';
import { useFreshAlerts } from './fresh-alerts';
import { openSubject, subjectOf } from './open-subject';

const SHOWN_MS = 8000;
/** What an alert makes out of date. */
const AFFECTED = [
  listAlerts,
  getWishlist,
  getBook,
  getHome,
  searchBooks,
  listPurchases,
  getOrder,
  listOrders,
];

/** Tells of new alerts over whichever screen is open. */
export function AlertBanner(): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [shown, show] = useState<{ news: News; alert: Alert } | null>(null);

  useFreshAlerts(
    useCallback((alerts) => {
      AFFECTED.forEach((endpoint) => void invalidate(endpoint));
      const news = combinedNews(alerts, currentLocale());
      if (news && alerts[0]) show({ news, alert: alerts[0] });
    }, []),
  );

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(`${shown.news.title}. ${shown.news.body}`);
    const timer = setTimeout(() => show(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const { news, alert } = shown;

  function follow(): void {
    show(null);
    openSubject(news.data);
  }

  return (
    <View style={[styles.host, { top: top + space.sm }]}>
      <Row role="alert" style={styles.banner}>
        <Link to={subjectOf(news.data)} onPress={follow} style={styles.link}>
          <AlertPicture alert={alert} width={36} />
          <Column grow>
            <Text preset="label">{news.title}</Text>
            <Text preset="caption" color="muted" numberOfLines={4}>
              {news.body}
            </Text>
          </Column>
        </Link>
        <IconButton icon={X} color="muted" label={t('common.close')} onPress={() => show(null)} />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 480,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
}));
