import { useState, type ReactElement } from "react";

import { Button } from "./Button";
import { ListCard } from "./ListCard";

const PAGE_SIZE = 40;

interface PagedListCardProps<Item> {
  items: readonly Item[];
  /** Plural noun for the label of the button: "opponents". */
  itemsName: string;
  initialCount?: number;
  /** Returns a row with a `key`. */
  renderItem(item: Item): ReactElement;
}

/** Bounds the cost of a long list inside a ScrollView, where virtualization is unavailable. */
export function PagedListCard<Item>({
  items,
  itemsName,
  initialCount = PAGE_SIZE,
  renderItem
}: PagedListCardProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <ListCard>
      {items.slice(0, visibleCount).map((item) => renderItem(item))}
      {nextCount > 0 && (
        <Button
          variant="ghost"
          label={`Show ${nextCount} more`}
          accessibilityLabel={`Show ${nextCount} more ${itemsName}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
