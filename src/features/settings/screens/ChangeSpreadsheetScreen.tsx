import type { ReactElement } from 'react';

import { Button, Dialog, FormScreen, Header } from '@/components';
import { Text } from '@/design-system';
import { SpreadsheetChoice, SpreadsheetSubmitButton } from '@/features/onboarding';
import { useGoBack } from '@/hooks';
import { changeSpreadsheetStrings as strings } from '@/strings/settings';

import { useChangeSpreadsheet } from '../hooks/useChangeSpreadsheet';

export function ChangeSpreadsheetScreen(): ReactElement {
  const goBack = useGoBack();
  const { isRelink, previousTitle, currentTitle, choice, checkAgain, copyDialog, copyRecords } =
    useChangeSpreadsheet();

  return (
    <FormScreen
      scrollRef={choice.scrollRef}
      header={
        <Header isForm title={isRelink ? strings.relinkTitle : strings.title} onBack={goBack} />
      }
      footer={<SpreadsheetSubmitButton choice={choice} />}
    >
      <Text color="textSecondary">
        {isRelink ? strings.getRelinkMessage(previousTitle) : strings.getMessage(previousTitle)}
      </Text>
      <SpreadsheetChoice choice={choice} />
      {isRelink && (
        <Button
          variant="text"
          size="medium"
          label={strings.checkAgain}
          isLoading={checkAgain.isRunning}
          onPress={checkAgain.run}
        />
      )}
      <Dialog
        {...copyDialog}
        title={strings.copy.title}
        message={strings.copy.getMessage(currentTitle)}
        confirm={{ label: strings.copy.confirm, onPress: copyRecords }}
        cancelLabel={strings.copy.decline}
      />
    </FormScreen>
  );
}
