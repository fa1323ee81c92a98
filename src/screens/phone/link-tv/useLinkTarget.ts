import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import type {
  Connection,
  PropertyDetail,
  PropertySummary,
} from '../../../api/generated';
import {usePropertyList} from '../../../hooks/phone/usePropertyQueries';
import {queryKeys} from '../../../services/phone/QueryKeys';

export interface LinkTarget {
  connection: Connection | null;
  property: PropertySummary | null;
  selectConnection(connectionId: string): void;
  selectProperty(property: PropertySummary): void;
}

interface Selection {
  connectionId: string;
  property: PropertySummary | null;
}

/** The connection and the property of the form. Each is preselected when it is the only one. */
export function useLinkTarget(
  connections: Connection[],
  initialPropertyId: string | undefined,
): LinkTarget {
  const queryClient = useQueryClient();
  const [selection, setSelection] = useState<Selection | null>(() => {
    // Only a property's own screen passes its id, and that screen has loaded it.
    const property =
      initialPropertyId &&
      queryClient.getQueryData<PropertyDetail>(
        queryKeys.property(initialPropertyId),
      );
    return property ? {connectionId: property.connectionId, property} : null;
  });
  const connection =
    connections.length === 1
      ? connections[0]
      : (connections.find(({id}) => id === selection?.connectionId) ?? null);

  const properties = usePropertyList({connectionId: connection?.id});
  const soleProperty =
    connection &&
    !properties.isPlaceholderData &&
    !properties.hasNextPage &&
    properties.data?.length === 1
      ? properties.data[0]
      : null;

  return {
    connection,
    property: selection?.property ?? soleProperty,
    selectConnection(connectionId) {
      if (connectionId !== connection?.id) {
        setSelection({connectionId, property: null});
      }
    },
    selectProperty: property =>
      setSelection({connectionId: property.connectionId, property}),
  };
}
