import { describeDestination } from '@bookstore/domain/destination';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { nearestFirst, type Nearby } from '@/features/stores/queries';
import { useI18n } from '@/i18n/use-i18n';
import { usePosition } from '@/platform/location';
import { space } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Column, Inset } from '@/ui/layout';
import { OptionCard } from '@/ui/OptionCard';
import { QueryView } from '@/ui/QueryView';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { findPlaces, usePlaces, type Place } from './places';

const MOST_SHOWN = 40;

interface Props {
  method: 'pickup' | 'locker';
  chosenId: string | null;
  onChoose: (id: string) => void;
  onClose: () => void;
}

export function PlaceSheet({ method, chosenId, onChoose, onClose }: Props): ReactNode {
  const { t, locale, distance } = useI18n();
  const { position, status, request } = usePosition();
  const [typed, setTyped] = useState('');
  const places = usePlaces(method);

  function list(found: Nearby<Place>[]): ReactNode {
    return (
      <>
        <Column role="radiogroup" gap="sm">
          {found.slice(0, MOST_SHOWN).map((place) => (
            <OptionCard
              key={place.id}
              title={place.name}
              detail={describeDestination(place)}
              trailing={place.km !== null && distance(place.km)}
              selected={place.id === chosenId}
              onPress={() => onChoose(place.id)}
            />
          ))}
        </Column>
        {(found.length === 0 || found.length > MOST_SHOWN) && (
          <Text color="muted" align="center">
            {t(found.length === 0 ? 'checkout.places.none' : 'checkout.places.more')}
          </Text>
        )}
      </>
    );
  }

  return (
    <Sheet open scroll={false} title={t(`checkout.choose.${method}`)} onClose={onClose}>
      <Inset gap="xs" style={{ paddingVertical: space.xs }}>
        <TextField
          hideLabel
          icon={Search}
          label={t('checkout.places.search')}
          placeholder={t('checkout.places.search')}
          hint={status === 'denied' ? t('checkout.places.noLocation') : undefined}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        {(status === 'unasked' || status === 'locating') && (
          <Button
            compact
            variant="quiet"
            icon={LocateFixed}
            label={t('checkout.places.nearest')}
            loading={status === 'locating'}
            onPress={request}
          />
        )}
      </Inset>
      <ScrollView keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
        <Inset gap="lg" style={{ paddingVertical: space.sm }}>
          <QueryView query={places}>
            {(all) => list(findPlaces(nearestFirst(all, position, locale), typed))}
          </QueryView>
        </Inset>
      </ScrollView>
    </Sheet>
  );
}
