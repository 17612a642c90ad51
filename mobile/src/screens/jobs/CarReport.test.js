import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen } from '../../../testing/renderScreen';
import { askForCamera, takePhoto } from '../../device/camera';
import { createRecord, queueMedia } from '../../services/changes';
import { CarReport } from './CarReport';

const JOB_ID = '0b9c7c1e-58a1-4c56-9a55-0d6c1f1e7a01';
const PHOTO_KEY = '0b9c7c1e-58a1-4c56-9a55-0d6c1f1e7a02';

jest.mock('../../context/SessionContext', () => ({ useSession: () => ({ status: 'ready' }) }));
jest.mock('../../context/SyncContext', () => ({
  useSync: () => ({ online: true, pendingCount: 0, parkedCount: 0 }),
}));
jest.mock('../../device/camera', () => ({
  askForCamera: jest.fn(),
  takePhoto: jest.fn(),
  Viewfinder: 'Viewfinder',
}));
jest.mock('../../services/changes', () => ({
  newId: () => 'report',
  createRecord: jest.fn(),
  queueMedia: jest.fn(),
}));
jest.mock('../../services/drafts', () => ({
  readDraft: async () => null,
  writeDraft: async () => {},
  removeDraft: async () => {},
}));
jest.mock('../../services/online', () => ({ mediaDataUri: async () => 'data:image/jpeg;base64,AAAA' }));
jest.mock('../../services/reads', () => ({
  useNow: () => 0,
  useRecord: (resource, id) => ({
    status: 'ready',
    record: resource === 'jobs' ? { id, customerName: 'Kavita Nair' } : null,
  }),
}));

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  renderScreen(CarReport, { jobId: JOB_ID });
});

test("a denied camera leads to the phone's settings, and the report still saves", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  askForCamera.mockResolvedValue(false);
  await press('Add photos');
  expect(screen.getByText('Camera access needed for photos')).toBeOnTheScreen();
  await press('Settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Save report');
  expect(createRecord).toHaveBeenCalledWith(
    'carReports',
    expect.objectContaining({ jobId: JOB_ID, photoKeys: [] }),
  );
});

test('a failed photo says so in the camera, and the next one is kept', async () => {
  askForCamera.mockResolvedValue(true);
  takePhoto
    .mockRejectedValueOnce(new Error('Image could not be captured'))
    .mockResolvedValue({ uri: 'file:///a.jpg' });
  queueMedia.mockResolvedValue(PHOTO_KEY);
  await press('Add photos');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  fireEvent(screen.UNSAFE_getByType('Viewfinder'), 'cameraReady');

  await press('Take photo');
  expect(screen.getByText('The photo was not taken. Try again.')).toBeOnTheScreen();
  await press('Take photo');
  await press('Done');
  await press('Save report');
  expect(createRecord).toHaveBeenCalledWith(
    'carReports',
    expect.objectContaining({ photoKeys: [PHOTO_KEY] }),
  );
});
