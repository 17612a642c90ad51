import { LIMITS } from '@bilty/domain/schemas/fields.js';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Columns, Notice, Sheet } from '../../components';
import { takePhoto, Viewfinder } from '../../device/camera';
import { useAction } from '../../hooks';
import { queueMedia } from '../../services/changes';
import styles from '../../styles/CarPhotosStyles';

/** Stays open for a walk around the car. `onPhoto` gets the key of each queued photo. */
export function CameraSheet({ count, onPhoto, onClose }) {
  const viewfinder = useRef(null);
  const { height } = useWindowDimensions();
  const [ready, setReady] = useState(false);
  const [problem, setProblem] = useState(null);

  // A toast would be hidden under the sheet, so a failure shows inside it.
  const [shoot, busy] = useAction(async () => {
    setProblem(null);
    try {
      onPhoto(await queueMedia(await takePhoto(viewfinder.current)));
    } catch (error) {
      setProblem(error.code === 'storage' ? error.message : 'The photo was not taken. Try again.');
    }
  });

  return (
    <Sheet
      title="Camera"
      subtitle={`${count} of ${LIMITS.photos} photos taken`}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" title="Done" disabled={busy} onPress={onClose} />
          <Button icon="camera-outline" title="Take photo" disabled={!ready} busy={busy} onPress={shoot} />
        </Columns>
      }
    >
      {problem ? <Notice tone="red">{problem}</Notice> : null}
      <View style={[styles.viewfinderFrame, { height: height * 0.55 }]}>
        <Viewfinder
          ref={viewfinder}
          facing="back"
          style={styles.viewfinder}
          onCameraReady={() => setReady(true)}
          onMountError={() =>
            setProblem('The camera did not start. Close other apps that use it, then try again.')
          }
        />
      </View>
    </Sheet>
  );
}
