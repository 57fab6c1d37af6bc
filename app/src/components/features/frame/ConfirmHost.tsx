import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/common';
import { answerQuestion, useFeedback } from '@/store/feedback';

export function ConfirmHost(): ReactNode {
  const question = useFeedback((state) => state.question);

  return (
    question && (
      <ConfirmSheet
        {...question}
        onConfirm={() => answerQuestion(true)}
        onClose={() => answerQuestion(false)}
      />
    )
  );
}
