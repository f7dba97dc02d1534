import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMaterialsQuery } from '@/store/api';

import { VirtualRowGroup } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import type { Action } from '../ui/button';
import { ItemRow } from '../ui/item-row';
import { QueryFallback } from '../ui/query-fallback';
import { StatusView } from '../ui/status-view';
import { describeMaterial, KIND_ICONS } from './describe-material';

const NEW_MATERIAL: Action = { label: 'New material', icon: 'add', onPress: () => router.navigate('/materials/new') };

export function MaterialsScreen(): ReactElement {
  const query = useMaterialsQuery();
  const materials = query.data ?? [];
  const emptyView = (
    <StatusView
      icon="albums-outline"
      title="No materials yet"
      message="A material is what you cut, such as 18 mm birch ply or 40 × 40 steel tube."
      action={NEW_MATERIAL}
    />
  );
  return (
    <ScreenFrame title="Materials" floatingAction={materials.length > 0 && NEW_MATERIAL}>
      <VirtualRowGroup
        items={materials}
        keyExtractor={(material) => material.id}
        renderItem={(material) => (
          <ItemRow
            icon={KIND_ICONS[material.kind]}
            title={material.name}
            caption={describeMaterial(material)}
            onPress={() => router.navigate(`/materials/${material.id}`)}
          />
        )}
        trailer={query.data ? materials.length === 0 && emptyView : <QueryFallback query={query} />}
      />
    </ScreenFrame>
  );
}
