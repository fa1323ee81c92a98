import {useMutation} from '@tanstack/react-query';
import {FormikProvider} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {previewLink, type LinkPreview} from '../../../api/generated';
import {zLinkPreviewRequest} from '../../../api/generated/zod.gen';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {TextField} from '../../../components/phone/TextField';
import {useErrorMessage} from '../../../hooks/phone/useErrorMessage';
import {useApiClient} from '../../../hooks/phone/usePhoneRuntime';
import {useZodForm} from '../../../hooks/phone/useZodForm';
import {getLinkCodeProblem, parseLinkCode} from './linkCode';
import {Viewfinder} from './Viewfinder';

interface CodeScannerProps {
  onDeviceFound(preview: LinkPreview): void;
}

/** Reads a TV's link code from the camera or the keyboard, and looks the TV up. */
export function CodeScanner({onDeviceFound}: CodeScannerProps): ReactElement {
  const client = useApiClient();
  const findDevice = async (code: string): Promise<LinkPreview> =>
    (await previewLink({client, body: {code}})).data;
  return (
    <>
      <CameraScanner findDevice={findDevice} onDeviceFound={onDeviceFound} />
      <CodeForm findDevice={findDevice} onDeviceFound={onDeviceFound} />
    </>
  );
}

interface CodeSourceProps extends CodeScannerProps {
  findDevice(code: string): Promise<LinkPreview>;
}

function CameraScanner({
  findDevice,
  onDeviceFound,
}: CodeSourceProps): ReactElement {
  const {t} = useTranslation(['setup', 'host']);
  const getErrorMessage = useErrorMessage();
  const lookup = useMutation({mutationFn: findDevice});
  const [isUnrecognizedCode, setIsUnrecognizedCode] = useState(false);
  const lastTextRef = useRef<string | null>(null);
  const startLookup = (code: string): void =>
    lookup.mutate(code, {onSuccess: preview => onDeviceFound(preview)});

  function handleScan(text: string): void {
    // The camera reports a code for as long as it stays in view.
    if (text === lastTextRef.current) {
      return;
    }
    lastTextRef.current = text;
    const code = parseLinkCode(text);
    setIsUnrecognizedCode(code === null);
    if (code) {
      startLookup(code);
    }
  }

  return (
    <>
      <Viewfinder onScan={handleScan} />
      {isUnrecognizedCode && (
        <Banner tone="warning" message={t('scan.unrecognizedCode')} />
      )}
      {!isUnrecognizedCode && lookup.isPending && (
        <Banner tone="accent" icon="television" message={t('scan.searching')} />
      )}
      {!isUnrecognizedCode && lookup.isError && (
        <Banner
          tone="error"
          message={getErrorMessage(lookup.error)}
          action={
            getLinkCodeProblem(lookup.error)
              ? undefined
              : {
                  label: t('host:actions.tryAgain'),
                  onPress: () => startLookup(lookup.variables),
                }
          }
        />
      )}
    </>
  );
}

function CodeForm({findDevice, onDeviceFound}: CodeSourceProps): ReactElement {
  const {t} = useTranslation('setup');
  const lookup = useMutation({mutationFn: findDevice});
  const form = useZodForm({
    initialValues: {code: ''},
    schema: z.object({
      code: z
        .string()
        .refine(
          code => zLinkPreviewRequest.safeParse({code}).success,
          t('scan.codeInvalid'),
        ),
    }),
    toRequest: values => values,
    onSubmit: ({code}) =>
      lookup.mutateAsync(code, {onSuccess: preview => onDeviceFound(preview)}),
  });
  return (
    <FormikProvider value={form.formik}>
      <TextField
        name="code"
        label={t('scan.code')}
        hint={t('scan.codeHint')}
        icon="keyboard-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {form.submitError && <Banner tone="error" message={form.submitError} />}
      <Button
        label={t('scan.continue')}
        isLoading={form.formik.isSubmitting}
        onPress={form.submit}
      />
    </FormikProvider>
  );
}
