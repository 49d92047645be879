import { HeaderHeightContext } from '@react-navigation/elements';
import { use, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import styled from 'styled-components/native';
import { Body, PageColumn, Touchable } from '../common';

const TAB_BAR_INDEX = [1];
// By here, the title at the top of the header has gone.
const TITLE_END = 56;

const Frame = styled.KeyboardAvoidingView({ flex: 1 });
const Ground = styled.View(({ theme }) => ({ backgroundColor: theme.colors.card }));
const Ruled = styled(Ground)(({ theme }) => ({
  borderBottomWidth: 1,
  borderColor: theme.colors.border,
}));
const TabList = styled.View(({ theme }) => ({
  flexDirection: 'row',
  flexWrap: 'wrap',
  width: '100%',
  maxWidth: theme.pageWidth,
  alignSelf: 'center',
}));
const Tab = styled(Touchable)(({ theme, $isShown }) => ({
  flexGrow: 1,
  minHeight: theme.touchTarget,
  justifyContent: 'center',
  padding: `0 ${theme.space.xs}px`,
  borderBottomWidth: 2,
  borderColor: $isShown ? theme.colors.primary : 'transparent',
}));

const heightOf = ({ nativeEvent }) => nativeEvent.layout.height;

/**
 * A `header` that scrolls away, `tabs` (`{name, label}`) that stay in view, the shown tab's
 * content, and a `footer` pinned below. Its `ref` has `scrollToTop()`.
 */
export function TabbedPage({ ref, header, tabs, tab, onTabChange, onPastTitle, footer, children }) {
  const scroller = useRef(null);
  const place = useRef({ scrolled: 0, tabsAt: 0 });
  const [height, setHeight] = useState(0);
  useImperativeHandle(ref, () => ({
    // Scrolling lays the whole page out at once, which a page that has just opened can do without.
    scrollToTop: () => place.current.scrolled > 0 && scroller.current.scrollTo({ y: 0 }),
  }));

  // A new tab starts at its top, and the tabs stay where the finger is.
  useLayoutEffect(() => {
    const { scrolled, tabsAt } = place.current;
    if (scrolled > tabsAt) scroller.current.scrollTo({ y: tabsAt, animated: false });
  }, [tab]);

  function follow({ nativeEvent: { contentOffset } }) {
    place.current.scrolled = contentOffset.y;
    onPastTitle(contentOffset.y > TITLE_END);
  }

  return (
    <Frame
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={use(HeaderHeightContext) ?? 0}
    >
      <ScrollView
        ref={scroller}
        stickyHeaderIndices={TAB_BAR_INDEX}
        scrollEventThrottle={32}
        onScroll={follow}
        onLayout={(event) => setHeight(heightOf(event))}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
      >
        <Ground onLayout={(event) => void (place.current.tabsAt = heightOf(event))}>
          <PageColumn $above="hair" $below="xs" $gap="lg">
            {header}
          </PageColumn>
        </Ground>
        <Ruled>
          <TabList role="tablist">
            {tabs.map(({ name, label }) => (
              <Tab
                key={name}
                role="tab"
                aria-selected={name === tab}
                $isShown={name === tab}
                onPress={() => onTabChange(name)}
              >
                <Body $center $bold $color={name === tab ? 'link' : 'muted'}>
                  {label}
                </Body>
              </Tab>
            ))}
          </TabList>
        </Ruled>
        <View
          role="tabpanel"
          aria-label={tabs.find(({ name }) => name === tab).label}
          style={{ minHeight: height }}
        >
          <PageColumn $above="xl" $below="section">
            {children}
          </PageColumn>
        </View>
      </ScrollView>
      {footer}
    </Frame>
  );
}
