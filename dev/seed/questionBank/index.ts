import communityHealth from './communityHealth.json';
import fundamentals from './fundamentals.json';
import medicalSurgical from './medicalSurgical.json';
import midwifery from './midwifery.json';
import paediatrics from './paediatrics.json';
import pharmacology from './pharmacology.json';

export interface BankQuestion {
  text: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  subject: string;
}

/** Model-written sample questions: 20 for each subject, grouped by subject. */
export const questionBank: BankQuestion[] = [
  ...fundamentals,
  ...medicalSurgical,
  ...midwifery,
  ...pharmacology,
  ...paediatrics,
  ...communityHealth,
];
