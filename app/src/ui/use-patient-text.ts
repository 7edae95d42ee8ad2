import type { SurgeryHeading } from '@iol/contract';
import { useWords } from '../i18n';
import { keepTogether } from './text';

/** "P-0418 · Ojo derecho" */
export function usePatientText(): (surgery: Pick<SurgeryHeading, 'patientRef' | 'eye'>) => string {
  const words = useWords();
  return ({ patientRef, eye }) => `${patientRef} · ${keepTogether(words.eye[eye])}`;
}
