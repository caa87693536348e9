import Share from 'react-native-share';
import { files, resetFileSystem } from '../../../tests/support/native/blobUtil';
import { shareSheet } from './shareSheet';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../tests/support/native/blobUtil'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const shareCsv = name => shareSheet.shareFile({ name, mimeType: 'text/csv', text: 'नाम' });

beforeEach(() => {
  resetFileSystem();
  Share.open.mockResolvedValue({ success: true });
});

describe('shareSheet', () => {
  it('shares a file whose name has no reserved characters', async () => {
    await shareCsv('Mock 1/2.csv');
    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ url: 'file:///cache/shared/Mock%201-2.csv', type: 'text/csv' }),
    );
  });

  it('keeps only the latest shared file', async () => {
    await shareCsv('first.csv');
    await shareCsv('second.csv');
    expect([...files]).toEqual([['/cache/shared/second.csv', Buffer.from('नाम')]]);
  });

  it.each([
    ['text', () => shareSheet.shareText('code')],
    ['a file', () => shareCsv('scores.csv')],
  ])('resolves when the user cancels sharing %s', async (_content, shareContent) => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true };
    });
    await expect(shareContent()).resolves.toBeUndefined();
  });
});
