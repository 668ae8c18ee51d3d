import { zodResolver } from '@hookform/resolvers/zod';
import { isSameProject, type Server, type ServerForm, serverFormSchema } from '@midwatch/core';
import {
  addServer,
  editServer,
  removeServer,
  useAllowance,
  useRuntime,
  useServers,
} from '@midwatch/state';
import { ConfirmSheet, NavBar, Notice, Screen, ScrollBody, TextButton } from '@midwatch/ui';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { DiscardGuard, goBack, routes } from '../../common';
import { ConnectionTest } from '../components/ConnectionTest';
import { DeleteServer } from '../components/DeleteServer';
import { KeyGuide } from '../components/KeyGuide';
import { ServerFields } from '../components/ServerFields';
import { t } from '../strings';
import { useServerChange } from '../useServerChange';

const BLANK = { name: '', kind: 'selfHosted', endpoint: '', projectId: '' } as const;

/** Adds a server, or edits the `saved` one. */
export function ServerFormScreen({ saved }: { saved?: Server }): ReactNode {
  const runtime = useRuntime();
  const servers = useServers();
  const allowance = useAllowance();
  const change = useServerChange();
  const [duplicate, setDuplicate] = useState({ name: '', asking: false });

  const schema = useMemo(
    () => serverFormSchema(runtime.services.allowLoopbackHttp, saved),
    [runtime, saved],
  );
  const { name, kind, endpoint, projectId } = saved ?? BLANK;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, kind, endpoint, projectId, key: '' },
  });

  function store(values: ServerForm): Promise<void> {
    setDuplicate({ ...duplicate, asking: false });
    return change.run(
      () =>
        saved
          ? editServer(runtime, saved, values, values.key || null)
          : addServer(runtime, values, values.key),
      'saveFailed',
    );
  }

  async function save(values: ServerForm): Promise<void> {
    const unmoved = saved && isSameProject(saved, values);
    const twin = unmoved ? undefined : servers.find((server) => isSameProject(server, values));
    if (!saved && servers.length >= allowance.servers) router.navigate(routes.upgrade('servers'));
    else if (twin) setDuplicate({ name: twin.name, asking: true });
    else await store(values);
  }

  return (
    <Screen>
      <NavBar
        leading={<TextButton label={t('cancel')} onPress={goBack} />}
        title={t(saved ? 'editTitle' : 'addTitle')}
        trailing={
          <TextButton
            strong
            label={t('save')}
            disabled={form.formState.isSubmitting || change.done}
            onPress={form.handleSubmit(save)}
          />
        }
      />
      <FormProvider {...form}>
        <ScrollBody>
          {change.refusal && (
            <Notice tone="down" title={t(change.refusal)} detail={t('storageRefused')} />
          )}
          <ServerFields hasSavedKey={Boolean(saved)} />
          <KeyGuide />
          <ConnectionTest schema={schema} saved={saved} />
          {saved && (
            <DeleteServer
              name={saved.name}
              onDelete={() => change.run(() => removeServer(runtime, saved), 'deleteFailed')}
            />
          )}
        </ScrollBody>
      </FormProvider>
      <ConfirmSheet
        open={duplicate.asking}
        title={t('duplicateTitle', { name: duplicate.name })}
        detail={t('duplicateDetail')}
        confirmLabel={t('keepBoth')}
        onClose={() => setDuplicate({ ...duplicate, asking: false })}
        onConfirm={form.handleSubmit(store)}
      />
      <DiscardGuard unsaved={form.formState.isDirty && !change.done} />
    </Screen>
  );
}
