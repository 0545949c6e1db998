import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import emblemPicture from '../../../../assets/emblem.png';
import { Column } from '../../../components/layout/Column';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../theme';

interface Props {
  title: string;
  lead: string;
  emblem?: boolean;
  left?: ReactNode;
  children: ReactNode;
}

/** The one centred column of every step before Home. */
export function EntryFrame({
  title,
  lead,
  emblem,
  left,
  children,
}: Props): ReactElement {
  return (
    <Screen left={left} header={emblem ? null : undefined}>
      <View style={styles.column}>
        <Column align="center" style={styles.intro}>
          {emblem && (
            <Image source={emblemPicture} aria-hidden style={styles.emblem} />
          )}
          <Text variant="title" role="heading" center>
            {title}
          </Text>
          <Text color="textSecondary" center>
            {lead}
          </Text>
        </Column>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: 400,
    paddingTop: space.md,
  },
  intro: { marginBottom: space.sm },
  emblem: { width: 128, height: 128, marginTop: space.md },
});
