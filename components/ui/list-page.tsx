import { FlashList } from "@shopify/flash-list";
import { clsx } from "clsx";
import { useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { useRefreshing } from "@/hooks/use-refreshing";
import { OfflineBanner } from "./notice";
import { KEYBOARD_FRIENDLY } from "./page";
import { EmptyState, LoadState, type Emptiness, type Loadable } from "./states";

type Props<Row> = {
  list: Loadable<readonly Row[]> & { loadMore?(): void };
  header?: ReactNode;
  empty?: Emptiness;
  /** Rows are recycled, so state that belongs to one must be kept by its id. */
  renderRow(row: Row): ReactNode;
  kindOf?(row: Row): string;
};

const keyOf = (row: { id: string | number }) => String(row.id);

/** A screen that is one virtualised list, with its loading, empty, error and offline states. */
export function ListPage<Row extends { id: string | number }>({
  list,
  header,
  empty,
  renderRow,
  kindOf,
}: Props<Row>) {
  const renderItem = useCallback(
    ({ item }: { item: Row }) => <View className="px-4 pb-3">{renderRow(item)}</View>,
    [renderRow],
  );
  return (
    <View className="flex-1 bg-page">
      <FlashList
        {...KEYBOARD_FRIENDLY}
        {...useRefreshing(list.refetch)}
        tabIndex={0}
        data={list.data}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderItem}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className={clsx("gap-3 px-4", header ? "pb-3 pt-4" : "py-2")}>
            {header}
            <OfflineBanner />
            <LoadState query={list} />
            {list.data?.length === 0 && empty && <EmptyState {...empty} />}
          </View>
        }
      />
    </View>
  );
}
