import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View } from 'react-native';
import { FILE_STORE } from '../../application/ports/FileStore';
import { CACHED } from '../cached';
import { useService } from '../hooks/useServices';

/** A thumbnail from the file store, on paper white. It stays blank until there is one. */
export function StoredPicture({
  path,
  fit = 'contain',
  className = '',
}: {
  path: string;
  fit?: 'contain' | 'cover';
  className?: string;
}) {
  const files = useService(FILE_STORE);
  const { data: uri } = useQuery({
    queryKey: CACHED.storedPicture(path),
    queryFn: () => files.displayUri(path),
    enabled: path !== '',
    staleTime: Infinity,
  });
  return (
    <View aria-hidden className={`bg-white ${className}`}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMode={fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
