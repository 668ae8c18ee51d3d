export { isCloudEndpoint, LOOPBACK, readEndpoint } from './endpoint';
export { type FormProblem, isSameProject, type ServerForm, serverFormSchema } from './serverForm';
