import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Flutewise">
      <StateMessage icon={SearchX} title="Page not found" message="The link may be old or mistyped.">
        <Button
          label="Go to calculators"
          variant="primary"
          testID="action-leave"
          onPress={() => router.dismissTo('/')}
        />
      </StateMessage>
    </Screen>
  );
}
