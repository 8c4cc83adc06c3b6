import { CommonActions } from '@react-navigation/native';

/** An editor's draft is known by its routine, or else by the screen itself. */
export const draftIdOf = ({ key, params }) =>
  params?.draftId ?? params?.routineId ?? key;

/**
 * Goes to Home with `top`, if any, above it. Screens that hold unsaved work
 * stay in between, apart from the one named by `leavingKey`.
 */
export const returnHome = (navigation, drafts, { top, leavingKey }) =>
  navigation.dispatch(({ routes }) => {
    const holdsWork = route =>
      route.name === 'Editor'
        ? drafts.find(draftIdOf(route))
        : route.name === 'SetReview' && route.params.isChanged;
    const kept = routes.filter(
      (route, index) =>
        index === 0 || (route.key !== leavingKey && holdsWork(route)),
    );
    // A screen that is already there is reused, so the move reads as going back.
    const key = routes.find(
      route => route.name === top?.name && route.params.id === top.params.id,
    )?.key;
    const next = top ? [...kept, { ...top, ...(key && { key }) }] : kept;
    return CommonActions.reset({ index: next.length - 1, routes: next });
  });

/** Opens a routine's editor, or goes back to it if one is waiting underneath. */
export const editRoutine = (navigation, routineId) => {
  const { routes } = navigation.getState();
  const index = routes.findIndex(
    route => route.name === 'Editor' && draftIdOf(route) === routineId,
  );
  if (index < 0) navigation.navigate('Editor', { routineId });
  else navigation.pop(routes.length - 1 - index);
};
