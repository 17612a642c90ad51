import { LIMITS } from '@bilty/domain/schemas/fields.js';
import { useEffect, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button, Card, Notice, Sheet, Touch } from '../../components';
import { askForCamera } from '../../device/camera';
import { openSettings } from '../../device/settings';
import { useAction, useField } from '../../hooks';
import { withdrawMedia } from '../../services/changes';
import styles from '../../styles/CarPhotosStyles';
import { CameraSheet } from './CameraSheet';
import { StoredPicture } from './StoredPicture';

/** Thumbnails that open large. With `onRemove`, the large one can be removed. */
export function PhotoGrid({ keys, onRemove }) {
  const [shown, setShown] = useState(null);
  const nameOf = (key) => `Photo ${keys.indexOf(key) + 1}`;

  function remove() {
    setShown(null);
    onRemove(shown);
  }

  return (
    <View style={styles.grid}>
      {keys.map((key) => (
        <Touch
          key={key}
          label={`Open ${nameOf(key).toLowerCase()}`}
          onPress={() => setShown(key)}
          style={styles.cell}
        >
          <StoredPicture mediaKey={key} label={nameOf(key)} style={styles.thumbnail} />
        </Touch>
      ))}
      {shown && (
        <Sheet
          title={nameOf(shown)}
          onClose={() => setShown(null)}
          footer={onRemove && <Button variant="danger" title="Remove photo" onPress={remove} />}
        >
          <StoredPicture mediaKey={shown} label={nameOf(shown)} resizeMode="contain" style={styles.large} />
        </Sheet>
      )}
    </View>
  );
}

/** A photo that leaves the form, removed or discarded with the draft, leaves the upload queue too. */
function useWithdrawing(keys) {
  const before = useRef(keys);
  useEffect(() => {
    before.current.filter((key) => !keys.includes(key)).forEach((key) => withdrawMedia(key));
    before.current = keys;
  }, [keys]);
}

export function PhotosCard() {
  const { getValues } = useFormContext();
  const { value: keys, onChange } = useField('photoKeys');
  useWithdrawing(keys);
  const [camera, setCamera] = useState('closed');
  const [openCamera, asking] = useAction(async () => {
    Keyboard.dismiss();
    setCamera((await askForCamera()) ? 'open' : 'denied');
  });

  function keep(key) {
    const kept = [...getValues('photoKeys'), key];
    onChange(kept);
    if (kept.length >= LIMITS.photos) setCamera('closed');
  }

  return (
    <Card title={`Photos · ${keys.length} of ${LIMITS.photos}`}>
      {keys.length > 0 && (
        <PhotoGrid keys={keys} onRemove={(key) => onChange(keys.filter((other) => other !== key))} />
      )}
      {camera === 'denied' && (
        <Notice icon="camera-outline" action={{ title: 'Settings', onPress: openSettings }}>
          Camera access needed for photos
        </Notice>
      )}
      <Button
        small
        variant="secondary"
        icon="camera-outline"
        title="Add photos"
        busy={asking}
        disabled={keys.length >= LIMITS.photos}
        why={`A report holds ${LIMITS.photos} photos. Remove one to take another.`}
        onPress={openCamera}
      />
      {camera === 'open' && (
        <CameraSheet count={keys.length} onPhoto={keep} onClose={() => setCamera('closed')} />
      )}
    </Card>
  );
}
