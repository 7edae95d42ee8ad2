import { passkeyWords, translations } from '@iol/domain';

export const strings = translations({
  es: { ...passkeyWords.es, createdAt: 'Añadida', lastUsedAt: 'Último uso' },
  pt: { ...passkeyWords.pt, createdAt: 'Adicionada', lastUsedAt: 'Último uso' },
});
