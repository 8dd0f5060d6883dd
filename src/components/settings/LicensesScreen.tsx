import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { AppText } from '@/src/components/controls/AppText';
import { Button } from '@/src/components/controls/Button';
import { tabContentStyle } from '@/src/components/controls/TabScreen';
import { ValueRow } from '@/src/components/controls/ValueRow';
import { ASSET_NOTICES, NOTICE_TEXTS, PACKAGE_NOTICES } from '@/src/data/notices.generated';
import type { Notice } from '@/src/types/notice';
import { colors, radii, sizes, spacing } from '@/src/theme';

const SECTIONS = [
  { title: 'Fonts, sounds and encoders', data: ASSET_NOTICES },
  { title: 'Software', data: PACKAGE_NOTICES },
];

export function LicensesScreen() {
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  const closeNotice = () => setOpenNotice(null);
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      <SectionList
        sections={SECTIONS}
        keyExtractor={(notice) => `${notice.name}:${notice.textIndex}`}
        stickySectionHeadersEnabled={false}
        initialNumToRender={24}
        contentContainerStyle={[tabContentStyle, styles.content]}
        renderSectionHeader={({ section }) => (
          <AppText variant="label" color="accent" role="heading" style={styles.heading}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item, index, section }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === section.data.length - 1 && styles.lastRow,
            ]}
          >
            <ValueRow title={item.name} detail={item.license} onPress={() => setOpenNotice(item)} />
          </View>
        )}
      />
      {openNotice && (
        <AppDialog
          title={openNotice.name}
          onDismiss={closeNotice}
          actions={<Button label="Close" onPress={closeNotice} />}
        >
          <AppText variant="detail" color="textSecondary" selectable>
            {NOTICE_TEXTS[openNotice.textIndex]}
          </AppText>
        </AppDialog>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 0 },
  heading: { marginTop: spacing.screen, marginBottom: spacing.small },
  row: { backgroundColor: colors.card, borderTopWidth: sizes.hairline, borderTopColor: colors.hairline },
  firstRow: { borderTopWidth: 0, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
