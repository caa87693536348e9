import { DOUBT_SUBJECTS, type Doubt, type DoubtSubject } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import type { Option } from '../../components';

export function getDoubtSummary(t: TFunction, doubt: Pick<Doubt, 'text' | 'question'>): string {
  return doubt.text || doubt.question?.text || t('doubts.photoQuestion');
}

export function listSubjectOptions(t: TFunction): Option<DoubtSubject>[] {
  return DOUBT_SUBJECTS.map(value => ({ value, label: t(`doubts.subjects.${value}`) }));
}
