import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { defineStyles, radii, spacing, useStyles } from '@/themes';

import { Banner } from './Banner';
import { ContentPanel } from './ContentPanel';
import { ContentPanelEnd } from './ContentPanelEnd';
import { ListSkeleton } from './ListSkeleton';
import { QueryContent } from './QueryContent';
import { RowGroupItem } from './RowGroupItem';
import { ScreenFrame, type ScreenProps } from './ScreenFrame';
import { SurfaceContext } from './SurfaceContext';

/** The part of a `ListQuery` that the list reads. */
interface PaginatedQuery<Item> {
  data: readonly Item[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface ListScreenProps<Item> extends ScreenProps {
  query: PaginatedQuery<Item>;
  /** While this function keeps its identity, only the rows whose item changed render again. */
  renderItem: (item: Item) => ReactElement;
  /** Needed only for items without an `id`. */
  keyExtractor?: (item: Item) => string;
  /** `cards` spaces items that draw their own card; `grouped` joins rows in one card. */
  layout?: 'cards' | 'grouped';
  /** Content at the top of the panel, before the items. */
  listHeader?: ReactNode;
  /** Hides the items and their states, leaving `listHeader`. */
  isListHidden?: boolean;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Refetches the screen's other queries on a pull; `query` is always refetched. */
  onRefresh?: () => unknown;
}

/** A screen whose header and panel scroll as one virtualized, paginated list. */
export function ListScreen<Item>({
  query,
  renderItem,
  keyExtractor,
  layout = 'cards',
  listHeader,
  isListHidden = false,
  emptyState,
  skeleton = <ListSkeleton layout={layout} />,
  onRefresh,
  ...screenProps
}: ListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = isListHidden ? [] : (query.data ?? []);
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };

  const panelEnd = (
    <SurfaceContext value="panel">
      <View
        style={[styles.row, styles.afterItems, items.length > 0 ? styles.spaced : styles.firstRow]}
      >
        {isListHidden ? null : (
          <QueryContent query={query} skeleton={skeleton}>
            {() => (items.length === 0 ? emptyState : null)}
          </QueryContent>
        )}
        {query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('components.loading')} />
        ) : null}
        {query.isFetchNextPageError && !query.isFetchingNextPage ? (
          <Banner
            tone="error"
            message={t('components.loadMoreFailed')}
            action={{ label: t('common.retry'), onPress: loadNextPage }}
          />
        ) : null}
      </View>
      <ContentPanelEnd hasFooter={Boolean(screenProps.footer)} />
    </SurfaceContext>
  );

  return (
    <ScreenFrame {...screenProps}>
      {(scrollingHeader) => (
        <FlatList
          ref={listRef}
          data={items}
          keyExtractor={keyExtractor}
          renderItem={({ item, index }) => (
            <MemoizedListItem
              item={item}
              renderItem={renderItem}
              isGrouped={layout === 'grouped'}
              isFirst={index === 0}
              isLast={index === items.length - 1}
            />
          )}
          ListHeaderComponent={
            <>
              {scrollingHeader}
              <ContentPanel style={styles.panelStart}>
                {listHeader}
                <View style={styles.cornerSpace} />
              </ContentPanel>
            </>
          }
          ListFooterComponent={panelEnd}
          ListFooterComponentStyle={styles.fill}
          contentContainerStyle={styles.fill}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          // Android's clipping detaches the header's search field and drops its focus.
          removeClippedSubviews={false}
        />
      )}
    </ScreenFrame>
  );
}

interface ListItemProps<Item> {
  item: Item;
  renderItem: (item: Item) => ReactElement;
  isGrouped: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function ListItem<Item>({
  item,
  renderItem,
  isGrouped,
  ...position
}: ListItemProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const content = <SurfaceContext value="panel">{renderItem(item)}</SurfaceContext>;

  return (
    <View style={[styles.row, position.isFirst ? styles.firstRow : !isGrouped && styles.spaced]}>
      {isGrouped ? <RowGroupItem {...position}>{content}</RowGroupItem> : content}
    </View>
  );
}

// memo() drops the type parameter.
const MemoizedListItem = memo(ListItem) as typeof ListItem;

/** The panel's start must be as tall as its corner radius, so the first row overlaps the excess. */
const CORNER_OVERLAP = radii.panel - spacing.xl;

const createStyles = defineStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  panelStart: { marginBottom: -CORNER_OVERLAP },
  cornerSpace: { height: CORNER_OVERLAP },
  row: { paddingHorizontal: spacing.screen, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: CORNER_OVERLAP, borderTopRightRadius: CORNER_OVERLAP },
  spaced: { paddingTop: spacing.md },
  afterItems: { gap: spacing.md },
}));
