import { useEffect, useRef, useState } from 'react';
import { AppState, Linking } from 'react-native';
import type { LinkProblem, StorageProblem } from '../../domain/band/types';
import type { Timestamp } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { getBandProblem } from '../../services/band/getBandProblem';
import {
  cancelPairing,
  inspectBand,
  pairBand,
} from '../../services/band/pairBand';
import { scanForBands } from '../../services/band/scanForBands';
import {
  BandLinkError,
  type DiscoveredBand,
} from '../../services/devices/bandLink';

type PairingStep =
  | { name: 'intro' | 'saving' | 'paired' }
  | { name: 'scanning' | 'scanned'; bands: DiscoveredBand[] }
  | { name: 'connecting'; band: DiscoveredBand; retryCount: number }
  | { name: 'reading'; progress: number }
  | { name: 'history'; earliestDataAt: Timestamp | null }
  | { name: 'failed'; problem: LinkProblem | StorageProblem; retry(): void };

export interface BandPairing {
  step: PairingStep;
  /** Abandons a connection in progress, if any, and scans. */
  startScan(): void;
  selectBand(band: DiscoveredBand): void;
  savePairing(isEarlierDataHers: boolean): void;
  /** Opens the app's page in the phone's settings, and scans once she is back. */
  openSettings(): void;
}

type ShowStep = (step: PairingStep) => void;

export function useBandPairing(): BandPairing {
  const context = useServices();
  const [step, setStep] = useState<PairingStep>({ name: 'intro' });
  const action = useRef<AbortController>(null);
  /** True from the tap on a band until it is saved or abandoned. */
  const hasUnsavedBand = useRef(false);

  useEffect(
    () => () => {
      action.current?.abort();
      if (hasUnsavedBand.current) {
        void cancelPairing(context);
      }
    },
    [context],
  );

  /** Replaces the running action, whose later steps and failure are then ignored. */
  function runAction(
    work: (showStep: ShowStep, signal: AbortSignal) => Promise<void>,
  ): void {
    action.current?.abort();
    action.current = new AbortController();
    const { signal } = action.current;
    const showStep: ShowStep = next => {
      if (!signal.aborted) {
        setStep(next);
      }
    };
    work(showStep, signal).catch(error => {
      if (!(error instanceof BandLinkError)) {
        context.events.emit('error', error);
      }
      const retry = (): void => runAction(work);
      showStep({ name: 'failed', problem: getBandProblem(error), retry });
    });
  }

  function startScan(): void {
    runAction(async (showStep, signal) => {
      showStep({ name: 'scanning', bands: [] });
      if (hasUnsavedBand.current) {
        hasUnsavedBand.current = false;
        await cancelPairing(context);
      }
      const bands = await scanForBands(context, signal, found =>
        showStep({ name: 'scanning', bands: found }),
      );
      showStep({ name: 'scanned', bands });
    });
  }

  function savePairing(isEarlierDataHers: boolean): void {
    runAction(async showStep => {
      showStep({ name: 'saving' });
      await pairBand(context, { isEarlierDataHers });
      hasUnsavedBand.current = false;
      showStep({ name: 'paired' });
    });
  }

  function selectBand(band: DiscoveredBand): void {
    runAction(async (showStep, signal) => {
      hasUnsavedBand.current = true;
      showStep({ name: 'connecting', band, retryCount: 0 });
      const { mayHoldEarlierData, earliestDataAt } = await inspectBand(
        context,
        band,
        {
          onRetry: retryCount =>
            showStep({ name: 'connecting', band, retryCount }),
          onProgress: progress => showStep({ name: 'reading', progress }),
        },
      );
      if (mayHoldEarlierData) {
        showStep({ name: 'history', earliestDataAt });
      } else if (!signal.aborted) {
        savePairing(false);
      }
    });
  }

  // Scanning on every resume would loop: Android's permission request is itself a resume.
  function openSettings(): void {
    runAction(async (_, signal) => {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          startScan();
        }
      });
      signal.addEventListener('abort', () => subscription.remove());
    });
    void Linking.openSettings();
  }

  return { step, startScan, selectBand, savePairing, openSettings };
}
