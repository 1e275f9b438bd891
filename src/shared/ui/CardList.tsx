import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config/theme';

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards that fills a screen. Its header scrolls away with it. */
export function CardList<Item>(listProps: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      // By default FlashList scrolls to follow the first visible card when cards are reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.screen },
  header: { paddingBottom: SPACING.gap },
  footer: { paddingTop: SPACING.gap },
  separator: { height: SPACING.gap },
});
