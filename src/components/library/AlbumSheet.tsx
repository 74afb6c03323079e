import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { LoadStateView, RadioRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useAlbumOptions } from '@/hooks/library/useAlbumOptions';
import { useTranslation } from '@/i18n';
import type { LibraryAlbum } from '@/platform';
import { RADII } from '@/theme';

interface AlbumListProps {
  selectedAlbum: LibraryAlbum | null;
  isLimited: boolean;
  onSelect: (album: LibraryAlbum | null) => void;
}

function AlbumList({ selectedAlbum, isLimited, onSelect }: AlbumListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadStateView state={useAlbumOptions()}>
      {(options) => (
        <>
          <RowGroup role="radiogroup">
            {options.map(({ album, coverAssetId }) => (
              <RadioRow
                key={album?.id ?? 'recents'}
                label={album?.title ?? t('library.recents')}
                leading={
                  <View style={styles.cover}>
                    <AssetImage assetId={coverAssetId} size="thumbnail" />
                  </View>
                }
                isSelected={album?.id === selectedAlbum?.id}
                onPress={() => onSelect(album)}
              />
            ))}
          </RowGroup>
          {(isLimited || options.length === 1) && (
            <Text variant="small" color="textSecondary" align="center">
              {t(isLimited ? 'library.limitedAlbums' : 'library.noAlbums')}
            </Text>
          )}
        </>
      )}
    </LoadStateView>
  );
}

interface AlbumSheetProps extends AlbumListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AlbumSheet({ isOpen, onClose, ...listProps }: AlbumSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('library.albums')} onClose={onClose}>
      <AlbumList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { width: 52, height: 52, overflow: 'hidden', borderRadius: RADII.tile },
});
