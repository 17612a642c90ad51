import { Image, View } from 'react-native';
import { Icon } from '../../components';
import { usePicture } from '../../hooks/usePicture';
import styles from '../../styles/CarPhotosStyles';

/** A queued or uploaded picture. One that is loading or out of reach shows an icon. */
export function StoredPicture({ mediaKey, label, style, resizeMode = 'cover' }) {
  const uri = usePicture(mediaKey);
  if (uri)
    return (
      <Image
        source={{ uri }}
        alt={label}
        aria-label={label}
        resizeMode={resizeMode}
        resizeMethod="resize"
        style={style}
      />
    );
  return (
    <View role="img" aria-label={`${label}, not loaded`} style={[style, styles.missing]}>
      <Icon name={uri === null ? 'cloud-offline-outline' : 'image-outline'} />
    </View>
  );
}
