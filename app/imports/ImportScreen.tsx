import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { PickStep } from '@/components/imports/PickStep';
import { ResultStep } from '@/components/imports/ResultStep';
import { ReviewStep } from '@/components/imports/ReviewStep';
import type { RootStackParamList } from '@/core/routes';
import { useImportFlow } from '@/hooks/imports/useImportFlow';

export function ImportScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Import'>): ReactNode {
  const flow = useImportFlow(route.params?.kind);
  const { step } = flow;
  switch (step.name) {
    case 'pick':
      return <PickStep flow={flow} refused={step.refused} />;
    case 'review':
      return <ReviewStep flow={flow} review={step.review} />;
    case 'result':
      return <ResultStep flow={flow} step={step} />;
  }
}
