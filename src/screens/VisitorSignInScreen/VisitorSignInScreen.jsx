import { LIMITS } from '@adit/rules'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectOwnSites } from '../../store/roster'
import { AditButton, AditChoices, AditEmptyState, AditFailure, AditField, AditScreen, AditTextInput } from '../../ui'
import { UnsavedWorkGuard } from '../components/UnsavedWorkGuard'
import { DepartureField } from '../gate'
import { useEmployeePicker } from '../hooks/useEmployeePicker'
import { useScrollToPart } from '../hooks/useScrollToPart'
import { useSubmitShowingErrors } from '../hooks/useSubmitShowingErrors'
import { EmployeeFields } from './components/EmployeeFields'
import { ExternalFields } from './components/ExternalFields'
import { HostField } from './components/HostField'
import { SignatureField } from './components/SignatureField'
import { useSignInForm } from './useSignInForm'

const KINDS = ['external', 'employee']

export function VisitorSignInScreen ({ navigation }) {
  const { t } = useTranslation()
  const sites = useSelector(selectOwnSites)
  const [newVisitId, setNewVisitId] = useState(null)
  const [isDrawing, setIsDrawing] = useState(false)
  const vehicleInput = useRef(null)
  const { scroller, part, scrollTo } = useScrollToPart()

  const form = useSignInForm({ onSignedIn: ({ id }) => setNewVisitId(id) })
  const { values, errors, change, field, siteId, chooseSite } = form
  const submit = useSubmitShowingErrors(form, scrollTo)
  const pickEmployee = useEmployeePicker(change)
  const isExternal = values.kind === 'external'
  const isSaving = form.isBusy || Boolean(newVisitId)
  const frame = { title: t('visitors.signInTitle'), onBack: () => navigation.goBack() }

  // Only after a render has lifted the guard. If the list is not beneath this screen, it takes this screen's place.
  useEffect(() => {
    if (newVisitId) navigation.popTo('VisitorList', { screen: 'OnSite', params: { newVisitId } })
  }, [navigation, newVisitId])

  if (sites.length === 0) {
    return (
      <AditScreen {...frame}>
        <AditEmptyState icon='boom-gate' title={t('visitors.noSite')} detail={t('visitors.noSiteAdvice')} />
      </AditScreen>
    )
  }

  const footer = (
    <>
      <AditFailure error={form.failure} />
      <AditButton main icon='login' label={t('visitors.signIn')} busy={isSaving} onPress={submit} />
    </>
  )

  return (
    <AditScreen {...frame} footer={footer} scrollProps={{ ref: scroller, scrollEnabled: !(isExternal && isDrawing) }}>
      <AditChoices
        label={t('visitors.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`visitors.kinds.${kind}`) }))}
        value={values.kind}
        onChange={(kind) => kind !== values.kind && change({ kind, signatureSvg: null })}
      />
      {sites.length > 1 && (
        <View {...part('siteId')}>
          <AditField label={t('visitors.site')} error={errors.siteId}>
            <AditChoices
              label={t('visitors.site')}
              options={sites.map(({ id, name }) => ({ value: id, label: name }))}
              value={siteId}
              onChange={chooseSite}
            />
          </AditField>
        </View>
      )}
      {isExternal && <ExternalFields field={field} part={part} onDone={() => vehicleInput.current.focus()} />}
      {!isExternal && (
        <View {...part('employeeId')}>
          <EmployeeFields
            employeeId={values.employeeId}
            isSaving={isSaving}
            error={errors.employeeId}
            onPress={() => pickEmployee('visitor', 'employeeId')}
          />
        </View>
      )}
      <AditTextInput
        ref={vehicleInput}
        label={t('visitors.vehicleOptional')}
        autoCapitalize='characters'
        autoCorrect={false}
        autoComplete='off'
        enterKeyHint='done'
        maxLength={LIMITS.vehicleLength}
        {...field('vehicle')}
      />
      <HostField
        hostId={values.hostId}
        onPress={() => pickEmployee('host', 'hostId')}
        onRemove={() => change({ hostId: null })}
      />
      <View {...part('expectedOutAt')}>
        <DepartureField
          label={t('visitors.departure')}
          hoursKey='visitors.stayHours'
          from={form.now}
          value={values.departure}
          error={errors.expectedOutAt}
          onChange={(departure) => change({ departure })}
        />
      </View>
      {isExternal && (
        <View {...part('signatureSvg')}>
          <SignatureField
            error={errors.signatureSvg}
            onChange={(signatureSvg) => change({ signatureSvg })}
            onDrawingChange={setIsDrawing}
          />
        </View>
      )}
      <UnsavedWorkGuard hasUnsavedWork={form.isBegun && !newVisitId} />
    </AditScreen>
  )
}
