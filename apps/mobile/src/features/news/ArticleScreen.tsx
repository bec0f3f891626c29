import { getArticle, type Article } from '@bookstore/domain/api/news';
import { inLocale } from '@bookstore/domain/locales';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useApiQuery } from '@/api/queries';
import { BookRow } from '@/features/book/BookRow';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import type { ScreenProps } from '@/navigation/route';
import { useColumn } from '@/ui/column';
import { Divider } from '@/ui/layout';
import { PageTitle } from '@/ui/PageTitle';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { ShareButton } from '@/ui/ShareButton';

import { Markdown } from './Markdown';
import { NewsPicture } from './NewsTile';

function ArticleBody({ article }: { article: Article }): ReactNode {
  const { t, locale, date } = useI18n();
  return (
    <>
      <PageTitle
        overline={t(`news.kinds.${article.kind}`)}
        title={inLocale(article.title, locale)}
        detail={date(article.publishedAt)}
      />
      <NewsPicture card={article} width={useColumn().width} />
      <Markdown source={inLocale(article.bodyMd, locale)} />
      {article.books.length > 0 && (
        <Section title={t('news.books')}>
          <View>
            {article.books.map((book) => (
              <Fragment key={book.id}>
                <Divider />
                <BookRow book={book} />
              </Fragment>
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

export function ArticleScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const { locale } = useI18n();
  const query = useApiQuery(getArticle, { params: { id } }, { persist: true });
  const title = query.data && inLocale(query.data.title, locale);

  return (
    <Screen
      pageTitle={title}
      actions={
        <>
          {!!title && <ShareButton title={title} path={`/news/${id}`} />}
          <CartButton />
        </>
      }
    >
      <QueryView query={query}>{(article) => <ArticleBody article={article} />}</QueryView>
    </Screen>
  );
}
