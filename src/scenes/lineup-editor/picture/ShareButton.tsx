import {useRef, useState, type ReactNode} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';

import {Button} from 'components/Button';
import {t} from 'i18n';
import {useServices} from 'services';

import {LineupPicture, type PictureSubject} from './LineupPicture';

/** Sharp across a sheet of A4. */
const PIXEL_WIDTH = 1800;

const styles = StyleSheet.create({
  // A phone exports only a picture that it has drawn, so this one is drawn behind the button.
  easel: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: 1,
    height: 1,
    overflow: 'hidden',
  },
  canvas: {position: 'absolute'},
});

interface ShareButtonProps {
  subject: PictureSubject;
  onFailure(hasFailed: boolean): void;
}

export function ShareButton({subject, onFailure}: ShareButtonProps): ReactNode {
  const {files, crashReporter} = useServices();
  const picture = useRef<Svg>(null);
  const [isDrawing, setIsDrawing] = useState(false);

  async function share(png: string): Promise<void> {
    try {
      const file = await files.create({
        name: `${t('lineup.picture.fileName')}.png`,
        mimeType: 'image/png',
        encoding: 'base64',
      });
      await file.append(png);
      await file.share();
    } catch (error) {
      crashReporter.report('file', error);
      onFailure(true);
    } finally {
      setIsDrawing(false);
    }
  }

  return (
    <View>
      {isDrawing && (
        <View aria-hidden style={styles.easel}>
          <View
            style={styles.canvas}
            onLayout={() =>
              requestAnimationFrame(() => picture.current?.toDataURL(share))
            }>
            <LineupPicture
              ref={picture}
              width={PIXEL_WIDTH / PixelRatio.get()}
              {...subject}
            />
          </View>
        </View>
      )}
      <Button
        icon="share"
        label={t('lineup.picture.share')}
        aria-busy={isDrawing}
        onPress={() => {
          onFailure(false);
          setIsDrawing(true);
        }}
      />
    </View>
  );
}
