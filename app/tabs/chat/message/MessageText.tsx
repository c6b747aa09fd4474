import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { openLink } from '../../../parts/openLink';
import { textPieces } from './textPieces';

const MENU_ACTION = [{ name: 'menu', label: 'Message options' }];

interface Props extends Pick<ComponentProps<typeof Text>, 'tone' | 'weight'> {
  text: string;
  onMenu: () => void;
}

export function MessageText({ text, onMenu, ...look }: Props) {
  return (
    <Text {...look} accessibilityActions={MENU_ACTION} onAccessibilityAction={onMenu}>
      {textPieces(text).map(({ text: piece, url }, index) =>
        url ? (
          <Text
            key={index}
            {...look}
            role="link"
            onPress={() => openLink(url)}
            onLongPress={onMenu}
            style={styles.link}
          >
            {piece}
          </Text>
        ) : (
          piece
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
