import { type FormProblem, isCloudEndpoint, readEndpoint, type ServerForm } from '@midwatch/core';
import { useRuntime } from '@midwatch/state';
import { Field, Group, IconButton, Pill, PillRow, TextButton } from '@midwatch/ui';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactNode, useEffect, useRef, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { problemText, t } from '../strings';

const KINDS = ['cloud', 'selfHosted'] as const;
type TextName = Exclude<keyof ServerForm, 'kind'>;

export function ServerFields({ hasSavedKey }: { hasSavedKey: boolean }): ReactNode {
  const { field: kind } = useController<ServerForm, 'kind'>({ name: 'kind' });
  const [keyShown, setKeyShown] = useState(false);
  return (
    <>
      <PillRow>
        {KINDS.map((option) => (
          <Pill
            key={option}
            label={t(option)}
            selected={kind.value === option}
            onPress={() => kind.onChange(option)}
          />
        ))}
      </PillRow>
      <Group>
        <FormField
          name="name"
          next="endpoint"
          placeholder={t('nameExample')}
          autoCapitalize="sentences"
        />
        <EndpointField placeholder={t(`${kind.value}Example`)} />
        <FormField
          name="projectId"
          next="key"
          placeholder={t('projectExample')}
          keyboardType="ascii-capable"
        />
        <FormField
          name="key"
          placeholder={t(hasSavedKey ? 'keyKept' : 'keyExample')}
          secureTextEntry={!keyShown}
          importantForAutofill="no"
          accessory={
            <IconButton
              label={t(keyShown ? 'hideKey' : 'showKey')}
              icon={keyShown ? EyeOff : Eye}
              color="secondary"
              onPress={() => setKeyShown(!keyShown)}
            />
          }
        />
      </Group>
    </>
  );
}

interface FormFieldProps extends Partial<ComponentProps<typeof Field>> {
  name: TextName;
  /** Where the keyboard's return key leads. */
  next?: TextName;
}

function FormField({ name, next, error, ...props }: FormFieldProps): ReactNode {
  const { setFocus } = useFormContext<ServerForm>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ServerForm, TextName>({ name });
  const problem = fieldState.error?.message as FormProblem | undefined;
  return (
    <Field
      ref={ref}
      label={t(name)}
      value={value}
      onChangeText={onChange}
      error={error ?? (problem && problemText(problem))}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => next && setFocus(next)}
      {...props}
    />
  );
}

/** Shows the address as it will be used, and offers a better one where it had to guess. */
function EndpointField({ placeholder }: { placeholder: string }): ReactNode {
  const { allowLoopbackHttp } = useRuntime().services;
  const { setValue } = useFormContext<ServerForm>();
  const reading = readEndpoint(
    useWatch<ServerForm, 'endpoint'>({ name: 'endpoint' }),
    allowLoopbackHttp,
  );
  const offer = reading.kind === 'notHttps' || reading.kind === 'consoleLink' ? reading : undefined;

  const isOnCloud = 'endpoint' in reading && isCloudEndpoint(reading.endpoint);
  const wasOnCloud = useRef(isOnCloud);
  useEffect(() => {
    // Also on the way back: left at Cloud, a self-hosted server's queues would never be checked.
    if (isOnCloud !== wasOnCloud.current) setValue('kind', isOnCloud ? 'cloud' : 'selfHosted');
    wasOnCloud.current = isOnCloud;
  }, [isOnCloud, setValue]);

  function adopt({ endpoint, projectId }: { endpoint: string; projectId?: string }): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('endpoint', endpoint, options);
    if (projectId) setValue('projectId', projectId, options);
  }

  return (
    <FormField
      name="endpoint"
      next="projectId"
      inputMode="url"
      placeholder={placeholder}
      error={offer && problemText(offer.kind)}
      onBlur={() => reading.kind === 'endpoint' && adopt(reading)}
    >
      {offer && (
        <TextButton
          small
          strong
          label={t(offer.projectId ? 'useEndpointAndProject' : 'useEndpoint', offer)}
          onPress={() => adopt(offer)}
        />
      )}
    </FormField>
  );
}
