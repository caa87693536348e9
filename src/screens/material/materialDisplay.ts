import { MEGABYTE, type MaterialType } from '@lamplight/domain';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { IconType } from '../../components';
import type { Tone } from '../../theme';

const KILOBYTE = 1024;

export const MATERIAL_TYPE_STYLES: Record<MaterialType, { icon: IconType; tone: Tone }> = {
  pdf: { icon: FileText, tone: 'error' },
  video: { icon: CirclePlay, tone: 'flagged' },
  note: { icon: NotebookText, tone: 'info' },
};

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}
