import type { Alert } from '@bookstore/domain/api/alerts';
import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { BookCover } from '@/ui/BookCover';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';

/** The book's cover, or a sign for an alert that is not about one book. */
export function AlertPicture({ alert, width }: { alert: Alert; width: number }): ReactNode {
  const { colors } = useTheme();
  if (alert.book) return <BookCover book={alert.book} width={width} />;
  const disc = { width, height: width, borderRadius: radius.pill, backgroundColor: colors.accentSoft };
  return (
    <Column align="center" justify="center" style={disc}>
      <Icon icon={alert.kind === 'order' ? Package : Tag} color="accent" size={width / 2} />
    </Column>
  );
}
