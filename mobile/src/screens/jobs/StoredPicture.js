import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../../components';
import { useSync } from '../../context/SyncContext';
import { mediaDataUri } from '../../services/online';
import styles from '../../styles/CarPhotosStyles';

/** A queued or uploaded picture. One out of reach shows an icon, and is tried again with the signal. */
export function StoredPicture({ mediaKey, label, style, resizeMode = 'cover' }) {
  const { online } = useSync();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    if (!uri) mediaDataUri(mediaKey).then(setUri, () => setUri(null));
  }, [mediaKey, online, uri]);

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
      <Icon name={online ? 'image-outline' : 'cloud-offline-outline'} />
    </View>
  );
}
