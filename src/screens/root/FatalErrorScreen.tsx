import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { TriangleAlertIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { StateView } from '@/ui/StateView';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { SystemBars } from './SystemBars';

interface FatalErrorScreenProps {
  title: string;
  cause: string;
  onRetry: () => void;
}

export function FatalErrorScreen({ title, cause, onRetry }: FatalErrorScreenProps) {
  const { colors } = useTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <SystemBars />
      <StateView
        icon={TriangleAlertIcon}
        tone="danger"
        title={title}
        message={`${cause} Your archives and credits have not been changed.`}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <FatalErrorScreen
      title="Something went wrong"
      cause="This screen couldn't be shown."
      onRetry={() => void retry()}
    />
  );
}
