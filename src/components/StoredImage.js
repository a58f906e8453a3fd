import { Image } from 'react-native';
import { useServices } from '../hooks/useServices';

/** Without `label` the image is decorative. */
export function StoredImage({ fileName, label, style }) {
  const { fileStorage } = useServices();
  return (
    <Image
      source={{ uri: fileStorage.getFileUri(fileName) }}
      accessible={Boolean(label)}
      aria-label={label}
      resizeMethod="resize"
      style={style}
    />
  );
}
