import { MAX_PHOTOS } from '@prumo/domain/models/audit';
import type { PhotoProblem } from '../../store/audits/photoThunks';

export const PHOTO_PROBLEMS: Record<PhotoProblem, string> = {
  'too-many': `Cada item aceita até ${MAX_PHOTOS} fotos.`,
  'not-an-image': 'O arquivo escolhido não pôde ser aberto como foto.',
  'not-saved': 'Não há como salvar a foto. Libere espaço no aparelho e tente de novo.',
  'camera-failed': 'A câmera não entregou a foto. Confira o espaço livre ou use a galeria.',
  'gallery-failed': 'O arquivo não foi anexado. Confira se é uma foto e se há espaço livre.',
};
