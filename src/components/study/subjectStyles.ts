import { matchSubject, type DoubtSubject } from '@lamplight/domain';
import Baby from 'lucide-react-native/icons/baby';
import Bone from 'lucide-react-native/icons/bone';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Calculator from 'lucide-react-native/icons/calculator';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import type { Tone } from '../../theme';
import type { IconType } from '../Icon';

interface SubjectStyle {
  icon: IconType;
  tone: Tone;
}

const SUBJECT_STYLES: Record<DoubtSubject, SubjectStyle> = {
  Fundamentals: { icon: Stethoscope, tone: 'accent' },
  'Medical-surgical': { icon: HeartPulse, tone: 'error' },
  Midwifery: { icon: HandHeart, tone: 'flagged' },
  Paediatrics: { icon: Baby, tone: 'accent' },
  Pharmacology: { icon: Pill, tone: 'info' },
  'Community health': { icon: Users, tone: 'success' },
  'Mental health': { icon: Brain, tone: 'flagged' },
  Anatomy: { icon: Bone, tone: 'info' },
  Aptitude: { icon: Calculator, tone: 'success' },
  Other: { icon: BookOpen, tone: 'accent' },
};

export function getSubjectStyle(subjectText: string): SubjectStyle {
  return SUBJECT_STYLES[matchSubject(subjectText) ?? 'Other'];
}
