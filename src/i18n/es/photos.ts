import type {photos as english} from '../en/photos';

export const photos: typeof english = {
  photo: 'Foto',
  retake: 'Repetir',
  take: 'Hacer la foto',
  failed: 'La foto no se guardó. Inténtalo de nuevo.',
  denied: 'La cámara no tiene permiso',
  deniedText: 'Permite la cámara para hacer la foto.',
  missing: 'La foto aún no está aquí',
  missingText: 'Puede que algún teléfono no tenga cobertura. Toca para reintentar.',
};
