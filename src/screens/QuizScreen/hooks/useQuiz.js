import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { recordEvent } from '../../../state/analytics/analyticsThunks';

export function useQuiz(quiz) {
  const dispatch = useDispatch();
  const [itemIndex, setItemIndex] = useState(0);
  const [chosenIndexes, setChosenIndexes] = useState([]);

  function chooseOption(optionIndex) {
    setChosenIndexes([...chosenIndexes.slice(0, itemIndex), optionIndex]);
  }

  function showNextItem() {
    setItemIndex(itemIndex + 1);
    if (itemIndex + 1 === quiz.length) {
      dispatch(recordEvent('quiz_completed'));
    }
  }

  return {
    itemIndex,
    chosenIndex: chosenIndexes[itemIndex],
    correctCount: quiz.filter(
      (item, index) => item.correctIndex === chosenIndexes[index],
    ).length,
    chooseOption,
    showNextItem,
  };
}
