// What a phone has and the Hermes 0.12 VM lacks. Add nothing that a phone lacks too, such as crypto.
import './timers';
import './text';
import './network';
import 'core-js/modules/es.array.at';
import 'core-js/modules/es.promise.all-settled';
import 'core-js/modules/es.string.at-alternative';
import 'core-js/modules/es.typed-array.at';
import 'core-js/actual/atob';
import 'core-js/actual/btoa';
import structuredClone from '@ungap/structured-clone';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { URL, URLSearchParams } from 'expo/src/winter/url';

Object.assign(globalThis, { AbortController, AbortSignal, URL, URLSearchParams, structuredClone });
